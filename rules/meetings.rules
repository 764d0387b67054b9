    match /meetings/{meetingId} {
      allow read: if canSee(resource.data);
    }

    function isRsvpOpen(meeting) {
      return meeting.status == 'scheduled'
        && request.time.toMillis() < (meeting.rsvpDeadline == null ? meeting.startAt : meeting.rsvpDeadline);
    }

    // The server keeps one record for each attendee, so only attendees have one to update.
    match /meetings/{meetingId}/attendance/{userId} {
      allow read: if canSee(recordAt('meetings', meetingId));
      allow update: if owns(resource.data)
        && canSee(recordAt('meetings', meetingId))
        && isRsvpOpen(recordAt('meetings', meetingId))
        && changesOnly(['rsvp', 'respondedAt', 'updatedAt'])
        && incoming().rsvp in ['yes', 'no', 'maybe']
        && incoming().respondedAt is int
        && isLatestEdit();
    }

    match /agendaItems/{id} {
      allow read: if canSee(recordAt('meetings', resource.data.meetingId));
    }
