    // The photo is set by the server, which checks the file first.
    match /users/{userId} {
      allow get: if isSelf(userId);
      allow update: if isSelf(userId)
        && changesOnly(['fullName', 'phone', 'contactVisible'])
        && isText(incoming().fullName, 120) && incoming().fullName.trim() != ''
        && isTextOrNull(incoming().phone, 40)
        && incoming().contactVisible is bool;
    }

    function areTopics(value) {
      let topics = ['meetings', 'documents', 'actionItems', 'surveys', 'decisions', 'discussion', 'board'];
      return value is list && value.size() <= topics.size() && value.hasOnly(topics);
    }

    match /settings/{userId} {
      allow get: if isSelf(userId);
      allow create, update: if isSelf(userId)
        && hasExactly(['mutedMail', 'mutedAlerts'])
        && areTopics(incoming().mutedMail) && areTopics(incoming().mutedAlerts);
    }

    match /notifications/{id} {
      allow read: if owns(resource.data);
      allow update: if owns(resource.data) && changesOnly(['read']) && incoming().read is bool;
    }

    // The server replaces `requestedAt` with its own time.
    match /deletionRequests/{userId} {
      allow get: if isSelf(userId);
      allow create: if isSelf(userId)
        && hasExactly(['userId', 'requestedAt', 'status'])
        && incoming().userId == userId
        && incoming().status == 'received'
        && incoming().requestedAt is int;
    }

    match /auditLog/{id} {
      allow read: if isAdmin(resource.data.boardId);
    }
