match /coachMessages/{messageId} {
  allow read: if isUser(resource.data.userId);
}
