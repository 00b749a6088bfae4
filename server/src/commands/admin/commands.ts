export { backup, restore } from './backup';
export { grantModerator, revokeModerator } from './moderators';
export { moveToPostgres } from './move-to-postgres';
