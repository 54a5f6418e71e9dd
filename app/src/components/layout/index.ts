export { BehindSheets } from './BehindSheets';
export { CrashNotice } from './CrashNotice';
export { PromptHost } from './PromptHost';
export { Screen } from './Screen';
export { Sheet } from './Sheet';
export { StepFrame, type StepFrameProps } from './StepFrame';
export { ToastHost } from './ToastHost';
export { TabTitle, TopBar } from './TopBar';
