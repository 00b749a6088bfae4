export { backup, restore } from './backup';
export { grantModerator, revokeModerator } from './moderators';
export { moveToPostgres } from './move-to-postgres';
export { resetCode } from './reset-code';
