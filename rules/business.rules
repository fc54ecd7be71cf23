match /businesses/{businessId} {
  allow read: if isSignedIn();
}

match /activities/{activityId} {
  allow read: if isSignedIn();
}

match /facilities/{facilityId} {
  allow read: if isSignedIn();
}

match /sessions/{sessionId} {
  allow read: if isSignedIn();
}
