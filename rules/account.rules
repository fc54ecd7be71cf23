match /users/{userId} {
  allow read: if isSignedIn();
}

match /preferences/{userId} {
  allow get: if isUser(userId);
}
