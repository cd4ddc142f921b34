export type EidProvider = object;
