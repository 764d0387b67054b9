    match /meetings/{meetingId} {
      allow read: if canSee(resource.data);
    }

    match /meetings/{meetingId}/attendance/{userId} {
      allow read: if canSee(recordAt('meetings', meetingId));
    }

    match /agendaItems/{id} {
      allow read: if canSee(recordAt('meetings', resource.data.meetingId));
    }
