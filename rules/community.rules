function isGroupMember(groupId) {
  let memberPath = /databases/$(database)/documents/groupMembers/$(groupId + '_' + request.auth.uid);
  return get(memberPath).data.status == 'active';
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

// A query cannot prove a bound on the server's clock, so the device filters listed stories.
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

match /follows/{followId} {
  allow read: if isUser(resource.data.followerId);
  allow create, update: if isOwnFollow(request.resource.data, followId);
  // A retried unfollow deletes a document that no longer exists.
  allow delete: if isSignedIn() && (resource == null || isUser(resource.data.followerId));
}
