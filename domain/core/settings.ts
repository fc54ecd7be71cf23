/** Returns `settings` with every value present, or throws an error that names the missing keys. */
export function requireSettings<Key extends string>(
  settings: Record<Key, string | undefined>
): Record<Key, string> {
  const missingKeys = Object.entries(settings)
    .filter(([, value]) => !value)
    .map(([key]) => key);
  if (missingKeys.length > 0) {
    throw new Error(`Missing required settings: ${missingKeys.join(', ')}. See .env.example.`);
  }
  return settings as Record<Key, string>;
}
