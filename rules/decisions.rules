    match /rollCalls/{meetingId} {
      allow get: if canSee(recordAt('meetings', meetingId));
    }

    match /resolutions/{id} {
      allow read: if canSee(resource.data);
    }

    // A recused person learns the outcome, but not how each colleague voted.
    match /votes/{id} {
      allow read: if owns(resource.data);
      allow read: if canOpen(recordAt('resolutions', resource.data.resolutionId));
    }

    match /declarations/{id} {
      allow read: if canSee(recordAt('meetings', resource.data.meetingId));
      allow read: if canSee(recordAt('resolutions', resource.data.resolutionId));
    }

    match /interests/{id} {
      allow read: if isAdmin(resource.data.boardId) || owns(resource.data);
    }
