// A manager reads the active staff, to assign instructors.
match /staff/{staffId} {
  allow read: if isUser(resource.data.userId) || isOwner(resource.data.businessId);
  allow read: if resource.data.status == 'active' && isManager(resource.data.businessId);
  allow read: if resource.data.status == 'invited' && hasVerifiedEmail(resource.data.email);
}

match /ownershipOffers/{businessId} {
  allow get: if isOwner(businessId);
  allow read: if isUser(resource.data.userId);
}
