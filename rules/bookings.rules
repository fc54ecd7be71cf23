function teachesSession(businessId, sessionId) {
  return isStaff(businessId)
    && get(/databases/$(database)/documents/sessions/$(sessionId)).data.instructorId == request.auth.uid;
}

// An instructor's query must name both businessId and sessionId.
function canReadSeat(seat) {
  return isUser(seat.userId)
    || isManager(seat.businessId)
    || teachesSession(seat.businessId, seat.sessionId);
}

match /bookings/{bookingId} {
  allow read: if canReadSeat(resource.data);
}

match /waitlistEntries/{entryId} {
  allow read: if canReadSeat(resource.data);
}
