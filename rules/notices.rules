match /notices/{noticeId} {
  allow read: if isUser(resource.data.userId);
  allow update: if isUser(resource.data.userId)
    && changesOnly(['readAt'])
    && isTimestamp(request.resource.data.readAt);
}
