function canReadImage(image) {
  return (image.parentType in ['user', 'business'] && isSignedIn())
    || (image.parentType == 'post' && canReadPostById(image.parentId))
    || (image.parentType == 'story' && canReadStoryById(image.parentId));
}

// Functions write images, so that uploads are rate-limited and none outlives its parent.
match /images/{imageId} {
  allow get: if canReadImage(resource.data);
}
