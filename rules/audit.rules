match /auditEntries/{entryId} {
  allow read: if isOwner(resource.data.businessId);
}
