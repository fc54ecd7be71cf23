// Whatever no rule allows is denied. A collection without a rule is used only by the server.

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
