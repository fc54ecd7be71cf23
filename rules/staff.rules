match /staff/{staffId} {
  allow read: if isUser(resource.data.userId) || isManager(resource.data.businessId);
}
