import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { FieldError } from '../../../src/components/ui/FieldError';

test('announces a field error on iOS, and leaves it to the live region on Android', () => {
  render(<FieldError message="Required" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Required']] : []
  );
});
