import type { StartPickerView } from '../startPicker';

export const PhoneStartPicker: StartPickerView = () => null;
