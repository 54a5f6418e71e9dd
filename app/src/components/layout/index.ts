export { CrashNotice } from './CrashNotice';
export { PromptHost } from './PromptHost';
export { Screen } from './Screen';
export { Sheet } from './Sheet';
export { ToastHost } from './ToastHost';
export { TabTitle, TopBar } from './TopBar';
