// Functions write images, so that uploads are rate-limited and none outlives its parent.
match /images/{imageId} {
  allow get: if isSignedIn() && resource.data.parentType in ['user', 'business'];
}
