match /clients/{clientId} {
  allow read: if isManager(resource.data.businessId);
}

match /clientNotes/{noteId} {
  allow read: if isManager(resource.data.businessId);
}

match /clientTags/{tagId} {
  allow read: if isManager(resource.data.businessId);
}

match /linkOffers/{clientId} {
  allow read: if hasVerifiedEmail(resource.data.email);
}
