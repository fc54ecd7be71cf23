// A manager reads only the refunds owed at the desk: the other rows would add up to the totals.
match /payments/{paymentId} {
  allow read: if isUser(resource.data.userId)
    || isOwner(resource.data.businessId)
    || (resource.data.settlement == 'owed' && isManager(resource.data.businessId));
}

match /revenueTotals/{totalId} {
  allow read: if isOwner(resource.data.businessId);
}
