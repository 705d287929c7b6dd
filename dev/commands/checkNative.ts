/** `npm run check:native`: checks what needs neither Xcode nor the Android SDK. It compiles nothing. */
import { checkAndroidProject } from '../nativeChecks/checkAndroidProject';
import { checkAutolinking, checkCodegen } from '../nativeChecks/checkAutolinking';
import { checkIosProject } from '../nativeChecks/checkIosProject';
import { checkPatches } from '../nativeChecks/checkPatches';
import { checkSyntax } from '../nativeChecks/checkSyntax';
import { runChecks } from '../nativeChecks/runChecks';

void runChecks({
  'patches are applied': checkPatches,
  'every native package autolinks': checkAutolinking,
  'codegen succeeds for iOS': () => checkCodegen('ios'),
  'codegen succeeds for Android': () => checkCodegen('android'),
  'the iOS project declares what the app uses': checkIosProject,
  'the Android project declares what the app uses': checkAndroidProject,
  'Kotlin, Java and Swift sources parse': checkSyntax,
});
