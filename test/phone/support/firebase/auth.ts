// Replaces firebase/auth. A test sets `auth.currentUser` before the app starts.

export const auth = { currentUser: null };

export const initializeAuth = () => auth;
export const getReactNativePersistence = () => ({});

export const onAuthStateChanged = jest.fn((_, onChange) => {
  const timer = setTimeout(() => onChange(auth.currentUser));
  return () => clearTimeout(timer);
});
