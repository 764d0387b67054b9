    // It holds the state of the minutes, and none of their text.
    match /minutes/{meetingId} {
      allow get: if canSee(recordAt('meetings', meetingId));
    }

    match /minuteParts/{id} {
      allow get: if isAdmin(resource.data.boardId)
        || (canSee(recordAt('meetings', resource.data.meetingId))
          && recordAt('minutes', resource.data.meetingId).status == 'circulated'
          && (resource.data.readers == null
            || (resource.data.readers.audience.hasAny(membership(resource.data.boardId).grants)
              && !(request.auth.uid in resource.data.readers.recusedUserIds))));
    }
