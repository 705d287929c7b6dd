/** The bundle identifier on iOS and the application ID on Android. */
export const APPLICATION_ID = 'com.platen.app';
