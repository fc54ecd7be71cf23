match /plans/{planId} {
  allow read: if isSignedIn();
}

match /memberships/{membershipId} {
  allow read: if isUser(resource.data.userId) || isManager(resource.data.businessId);
}

match /creditLedger/{entryId} {
  allow read: if isUser(resource.data.userId) || isManager(resource.data.businessId);
}
