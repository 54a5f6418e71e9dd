export {};
export { InitialSchema } from './1799359601070-InitialSchema';
export { RelayAttachments } from './1799360081937-RelayAttachments';
export { AddInvites } from './1799360120490-AddInvites';
export { AddAccountsAndSafety } from './1799360180594-AddAccountsAndSafety';
export { Places } from './1799360192655-Places';
export { CountGymMembers } from './1799360192940-CountGymMembers';
export { Notices } from './1799360202923-Notices';
export { AddReadMarks } from './1799360318380-AddReadMarks';
