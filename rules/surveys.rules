    match /surveys/{id} {
      allow read: if canSee(resource.data);
    }

    // Not even administrators: they may know how many have answered, but not who.
    match /surveyCompletions/{id} {
      allow read: if owns(resource.data);
    }
