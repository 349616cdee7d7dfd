export function SetPasswordScreen() {
  return null;
}
