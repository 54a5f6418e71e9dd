export { InitialSchema } from './1799359601070-InitialSchema';
export { CountGymMembers } from './1799360192940-CountGymMembers';
export { IndexKinds } from './1799360307679-IndexKinds';
export { IndexGymSearch } from './1799363400000-IndexGymSearch';
