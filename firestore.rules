rules_version = '2';

// Whatever no rule allows is denied, so a collection without a `match` is for the server alone.
// docs/security.md describes the policy, and test/rules/access/policy.ts tests it.
service cloud.firestore {
  match /databases/{database}/documents {
    // ---------- Callers and roles ----------

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function hasVerifiedEmail(email) {
      return isSignedIn()
        && request.auth.token.get('email_verified', false) == true
        && request.auth.token.email.lower() == email;
    }

    function isModerator() {
      return isSignedIn() && request.auth.token.get('moderator', false) == true;
    }

    // A deleted account's token stays valid for up to an hour. Every other write needs the profile.
    function isDeletedAccount() {
      let tombstoneId = hashing.sha256(request.auth.uid).toHexString().lower();
      return exists(/databases/$(database)/documents/deletedAccounts/$(tombstoneId));
    }

    function getStaffPath(businessId) {
      return /databases/$(database)/documents/staff/$(businessId + '_' + request.auth.uid);
    }

    function hasRole(businessId, roles) {
      return isSignedIn()
        && exists(getStaffPath(businessId))
        && get(getStaffPath(businessId)).data.status == 'active'
        && get(getStaffPath(businessId)).data.role in roles;
    }

    function isStaff(businessId) {
      return hasRole(businessId, ['instructor', 'manager', 'owner']);
    }

    function isManager(businessId) {
      return hasRole(businessId, ['manager', 'owner']);
    }

    function isOwner(businessId) {
      return hasRole(businessId, ['owner']);
    }

    // ---------- Field validation ----------

    function hasFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-][A-Za-z0-9_-]{0,199}');
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isNumber(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isInteger(value, minimum, maximum) {
      return value is int && isNumber(value, minimum, maximum);
    }

    // Milliseconds since the Unix epoch, before the year 2200.
    function isTimestamp(value) {
      return isInteger(value, 0, 7258118400000);
    }

    function isLocalDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isListOfSize(value, minSize, maxSize) {
      return value is list && value.size() >= minSize && value.size() <= maxSize;
    }

    // ---------- Profiles, inbox and coach ----------

    function isProfile(data, userId) {
      return hasFields(data, [
          'id', 'displayName', 'searchName', 'avatarUrl', 'units', 'locale', 'createdAt'
        ])
        && data.id == userId
        && isText(data.displayName, 1, 60)
        && isText(data.searchName, 0, 120)
        && data.units in ['metric', 'imperial']
        && data.locale in ['en', 'es']
        && isTimestamp(data.createdAt);
    }

    // A switch that was never changed is absent.
    function isPreferences(data, userId) {
      return data.keys().hasOnly([
          'id', 'bookingReminders', 'restTimerAlerts', 'noticeAlerts', 'noticeEmails'
        ])
        && data.id == userId
        && data.get('bookingReminders', true) is bool
        && data.get('restTimerAlerts', true) is bool
        && data.get('noticeAlerts', true) is bool
        && data.get('noticeEmails', true) is bool;
    }

    match /users/{userId} {
      allow read: if isSignedIn();
      // Only the server sets avatarUrl, together with the image.
      allow create: if isUser(userId)
        && isProfile(request.resource.data, userId)
        && request.resource.data.avatarUrl == null
        && !isDeletedAccount();
      allow update: if isUser(userId)
        && isProfile(request.resource.data, userId)
        && changesOnly(['displayName', 'searchName', 'units', 'locale']);
    }

    match /preferences/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && isPreferences(request.resource.data, userId)
        && !isDeletedAccount();
    }

    match /notices/{noticeId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId)
        && changesOnly(['readAt'])
        && isTimestamp(request.resource.data.readAt);
    }

    match /coachMessages/{messageId} {
      allow read: if isUser(resource.data.userId);
    }

    // ---------- Synchronized records ----------
    // A device never deletes a record: it replaces it with a deletion marker, which other devices
    // then fetch.

    function isRecordOwner() {
      return isUser(resource.data.userId);
    }

    // Requires the profile, so that the token of a deleted account stores nothing again.
    function isOwnSyncedDocument(data, documentId) {
      return isUser(data.userId)
        && data.id == documentId
        && data.syncedAt == request.time
        && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    // A derived ID starts with `<userId>_` and is predictable. Writing another user's would block
    // their record, or reveal that it exists. A random ID has no underscore.
    function isOwnRecordId(recordId) {
      return isId(recordId) && recordId.matches('[^_]+|' + request.auth.uid + '_.+');
    }

    // A write replaces only an older version. A retry may repeat the stored version.
    function isRecordWrite(recordId) {
      let data = request.resource.data;
      return isOwnSyncedDocument(data, recordId)
        && isOwnRecordId(recordId)
        && isTimestamp(data.updatedAt)
        && (resource == null
          || (isRecordOwner()
            && (data.updatedAt > resource.data.updatedAt || changesOnly(['syncedAt']))));
    }

    function listSyncFields() {
      return ['id', 'userId', 'updatedAt', 'syncedAt', 'deleted'];
    }

    function isDeletionMarker(data) {
      return data.deleted == true && hasFields(data, listSyncFields());
    }

    function hasRecordFields(data, fields) {
      return data.deleted == false && hasFields(data, listSyncFields().concat(fields));
    }

    match /clockProbes/{userId} {
      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && hasFields(request.resource.data, ['id', 'userId', 'syncedAt'])
        && isOwnSyncedDocument(request.resource.data, userId);
    }

    // ---------- Training ----------
    // Rules cannot iterate over a list. Readers validate the items with domain/train/schemas.ts.

    // Up to 60 days.
    function isDurationSeconds(value) {
      return isInteger(value, 0, 5184000);
    }

    function isRoutine(data) {
      return hasRecordFields(data, ['name', 'exercises', 'weekdays'])
        && isText(data.name, 1, 60)
        && isListOfSize(data.exercises, 1, 100)
        && isListOfSize(data.weekdays, 0, 7)
        && data.weekdays.hasOnly([1, 2, 3, 4, 5, 6, 7]);
    }

    function isWorkoutLog(data) {
      return hasRecordFields(data, [
          'name', 'sportType', 'routineId', 'startedAt', 'date', 'utcOffsetMinutes',
          'durationSeconds', 'durationMin', 'movingSeconds', 'distanceKm', 'kcal', 'note',
          'exercises', 'sets', 'routeOutline', 'importId'
        ])
        && (data.name == null || isText(data.name, 1, 200))
        && isText(data.sportType, 1, 30)
        && (data.routineId == null || isId(data.routineId))
        && isTimestamp(data.startedAt)
        && isLocalDate(data.date)
        && isInteger(data.utcOffsetMinutes, -840, 840)
        && isDurationSeconds(data.durationSeconds)
        && isInteger(data.durationMin, 0, 86400)
        && (data.movingSeconds == null || isDurationSeconds(data.movingSeconds))
        && (data.distanceKm == null || isNumber(data.distanceKm, 0, 2000))
        && (data.kcal == null || isInteger(data.kcal, 0, 30000))
        && isText(data.note, 0, 5000)
        && isListOfSize(data.exercises, 0, 100)
        && isListOfSize(data.sets, 0, 500)
        && (data.routeOutline == null || isText(data.routeOutline, 0, 4000))
        && (data.importId == null || isId(data.importId));
    }

    function isCustomExercise(data) {
      return hasRecordFields(data, ['name', 'kind', 'muscles', 'equipment'])
        && isText(data.name, 1, 100)
        && data.kind in ['weighted', 'bodyweight', 'timed', 'distance']
        && isListOfSize(data.muscles, 1, 6)
        && isText(data.equipment, 1, 30);
    }

    match /routines/{routineId} {
      allow read: if isRecordOwner();
      allow create, update: if isRecordWrite(routineId)
        && (isDeletionMarker(request.resource.data) || isRoutine(request.resource.data));
    }

    match /workoutLogs/{logId} {
      allow read: if isRecordOwner();
      allow create, update: if isRecordWrite(logId)
        && (isDeletionMarker(request.resource.data) || isWorkoutLog(request.resource.data));
    }

    match /customExercises/{exerciseId} {
      allow read: if isRecordOwner();
      allow create, update: if isRecordWrite(exerciseId)
        && (isDeletionMarker(request.resource.data) || isCustomExercise(request.resource.data));
    }

    // ---------- Nutrition and goals ----------

    function isBodyWeight(value) {
      return isNumber(value, 20, 500);
    }

    function listFoodValueFields() {
      return ['kcalPer100g', 'proteinPer100g', 'carbsPer100g', 'fatPer100g'];
    }

    function hasFoodValues(data) {
      return isNumber(data.kcalPer100g, 0, 1000)
        && isNumber(data.proteinPer100g, 0, 100)
        && isNumber(data.carbsPer100g, 0, 100)
        && isNumber(data.fatPer100g, 0, 100);
    }

    function isGoal(data) {
      return hasRecordFields(data, [
          'targetWeightKg', 'kcal', 'proteinG', 'carbsG', 'fatG', 'weeklyWorkouts'
        ])
        && (data.targetWeightKg == null || isBodyWeight(data.targetWeightKg))
        && isInteger(data.kcal, 500, 10000)
        && isInteger(data.proteinG, 0, 2000)
        && isInteger(data.carbsG, 0, 2000)
        && isInteger(data.fatG, 0, 2000)
        && isInteger(data.weeklyWorkouts, 0, 28);
    }

    function isWeightEntry(data) {
      return hasRecordFields(data, ['date', 'kg'])
        && isLocalDate(data.date)
        && isBodyWeight(data.kg);
    }

    function isFood(data) {
      return hasRecordFields(data, listFoodValueFields().concat(['name']))
        && isText(data.name, 1, 60)
        && hasFoodValues(data);
    }

    function isMealEntry(data) {
      return hasRecordFields(data, listFoodValueFields().concat([
          'date', 'slot', 'foodId', 'grams', 'foodName', 'createdAt'
        ]))
        && isLocalDate(data.date)
        && data.slot in ['breakfast', 'lunch', 'dinner', 'snack']
        && isId(data.foodId)
        && isNumber(data.grams, 1, 5000)
        && isText(data.foodName, 1, 60)
        && isTimestamp(data.createdAt)
        && hasFoodValues(data);
    }

    // The ID is predictable, so nobody may create one for another user.
    match /goals/{userId} {
      allow read: if isRecordOwner();
      allow create, update: if isUser(userId)
        && isRecordWrite(userId)
        && isGoal(request.resource.data);
    }

    match /weightEntries/{entryId} {
      allow read: if isRecordOwner();
      allow create, update: if isRecordWrite(entryId)
        && entryId.matches(request.auth.uid + '_[0-9-]{10}')
        && (isDeletionMarker(request.resource.data) || isWeightEntry(request.resource.data));
    }

    match /foods/{foodId} {
      allow read: if isRecordOwner();
      allow create, update: if isRecordWrite(foodId)
        && (isDeletionMarker(request.resource.data) || isFood(request.resource.data));
    }

    match /mealEntries/{entryId} {
      allow read: if isRecordOwner();
      allow create, update: if isRecordWrite(entryId)
        && (isDeletionMarker(request.resource.data) || isMealEntry(request.resource.data));
    }

    // ---------- Community ----------

    function isGroupMember(groupId) {
      let memberId = groupId + '_' + request.auth.uid;
      return get(/databases/$(database)/documents/groupMembers/$(memberId)).data.status == 'active';
    }

    function isGroupOwner(groupId) {
      return isUser(get(/databases/$(database)/documents/groups/$(groupId)).data.ownerId);
    }

    function isVisiblePost(post) {
      return post.hidden == false && (post.visibility == 'public' || isGroupMember(post.groupId));
    }

    function canReadPost(post) {
      return isSignedIn() && ((isModerator() && post.hidden == true) || isVisiblePost(post));
    }

    function canReadPostById(postId) {
      return canReadPost(get(/databases/$(database)/documents/posts/$(postId)).data);
    }

    function canReadStoryById(storyId) {
      let story = get(/databases/$(database)/documents/stories/$(storyId)).data;
      return isSignedIn() && story.expiresAt > request.time.toMillis();
    }

    function isOwnFollow(follow, followId) {
      return hasFields(follow, ['id', 'followerId', 'followeeId'])
        && isUser(follow.followerId)
        && isId(follow.followeeId)
        && follow.followeeId != follow.followerId
        && follow.id == followId
        && followId == follow.followerId + '_' + follow.followeeId
        && exists(/databases/$(database)/documents/users/$(follow.followerId))
        && exists(/databases/$(database)/documents/users/$(follow.followeeId));
    }

    match /posts/{postId} {
      allow read: if canReadPost(resource.data);
    }

    match /comments/{commentId} {
      allow read: if canReadPostById(resource.data.postId);
    }

    match /likes/{likeId} {
      allow read: if isUser(resource.data.userId);
    }

    match /reports/{reportId} {
      allow read: if isModerator();
    }

    // A listener's filter on expiresAt is fixed, so a rule on request.time would deny it at its next
    // reconnection. The device filters listed stories instead.
    match /stories/{storyId} {
      allow get: if canReadStoryById(storyId);
      allow list: if isSignedIn();
    }

    // A private group's name and description are public, so that people can ask to join it.
    match /groups/{groupId} {
      allow read: if isSignedIn();
    }

    match /groupMembers/{memberId} {
      allow read: if isUser(resource.data.userId) || isGroupOwner(resource.data.groupId);
    }

    match /follows/{followId} {
      allow read: if isUser(resource.data.followerId);
      allow create, update: if isOwnFollow(request.resource.data, followId);
      // A retried unfollow deletes a document that no longer exists. Allowing that for another
      // user's ID would reveal whom they follow.
      allow delete: if isSignedIn()
        && followId.matches(request.auth.uid + '_.+')
        && (resource == null || isUser(resource.data.followerId));
    }

    // ---------- Images ----------

    function canReadImage(image) {
      return (image.parentType in ['user', 'business'] && isSignedIn())
        || (image.parentType == 'post' && canReadPostById(image.parentId))
        || (image.parentType == 'story' && canReadStoryById(image.parentId));
    }

    // Functions write images, so that uploads are rate-limited and none outlives its parent.
    match /images/{imageId} {
      allow get: if canReadImage(resource.data);
    }

    // ---------- Businesses and their catalogues ----------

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

    match /plans/{planId} {
      allow read: if isSignedIn();
    }

    // ---------- Staff ----------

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

    match /auditEntries/{entryId} {
      allow read: if isOwner(resource.data.businessId);
    }

    // ---------- Clients ----------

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

    // ---------- Bookings ----------

    function teachesSession(businessId, sessionId) {
      let sessionPath = /databases/$(database)/documents/sessions/$(sessionId);
      return isStaff(businessId) && get(sessionPath).data.instructorId == request.auth.uid;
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

    // ---------- Memberships and money ----------

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId) || isManager(resource.data.businessId);
    }

    match /creditLedger/{entryId} {
      allow read: if isUser(resource.data.userId) || isManager(resource.data.businessId);
    }

    // A manager reads only the refunds owed at the desk: the other rows would add up to the totals.
    match /payments/{paymentId} {
      allow read: if isUser(resource.data.userId)
        || isOwner(resource.data.businessId)
        || (resource.data.settlement == 'owed' && isManager(resource.data.businessId));
    }

    match /revenueTotals/{totalId} {
      allow read: if isOwner(resource.data.businessId);
    }
  }
}
