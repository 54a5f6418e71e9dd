import type { StartPickerView } from '@repfellow/app/src/services/startPicker';

export const BrowserStartPicker: StartPickerView = () => null;
