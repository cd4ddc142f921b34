import type { EidProvider } from './eidProvider';
import type { ServerConfig } from '../../config';

export function createEidProvider(_config: ServerConfig): EidProvider | null {
  return null;
}
