    function subjectOfComment(comment) {
      let collections = {
        'document': 'documents', 'agendaItem': 'agendaItems', 'resolution': 'resolutions', 'minutes': 'minutes'
      };
      return recordAt(collections[comment.subjectType], comment.subjectId);
    }

    function canDiscuss(comment) {
      let subject = subjectOfComment(comment);
      return comment.subjectType == 'agendaItem'
        ? canSee(recordAt('meetings', subject.meetingId)) && isNotRecused(subject)
        : comment.subjectType == 'minutes'
          ? canSee(recordAt('meetings', comment.subjectId))
            && (subject.status != 'draft' || isAdmin(subject.boardId))
          : canOpen(subject);
    }

    function isCommentText(value) {
      return isText(value, 5000) && value.trim() != '';
    }

    // A comment cannot be backdated by more than a device's clock may be out.
    function isAboutNow(instant) {
      return isNotInFuture(instant) && instant >= request.time.toMillis() - 5 * 60 * 1000;
    }

    match /comments/{id} {
      allow read: if canDiscuss(resource.data);
      allow create: if owns(incoming()) && canDiscuss(incoming())
        && id.matches('[A-Za-z0-9]{1,40}')
        && hasExactly(['boardId', 'subjectType', 'subjectId', 'userId', 'text', 'createdAt', 'editedAt'])
        && incoming().subjectId.matches('[A-Za-z0-9_-]+')
        && incoming().boardId == subjectOfComment(incoming()).boardId
        && isCommentText(incoming().text)
        && isAboutNow(incoming().createdAt) && incoming().editedAt == null;
      allow update: if owns(resource.data) && canDiscuss(resource.data)
        && changesOnly(['text', 'editedAt'])
        && isCommentText(incoming().text) && isAboutNow(incoming().editedAt);
      allow delete: if owns(resource.data);
    }

    match /threadMarks/{id} {
      allow get: if resource == null ? isSelf(id.split('_')[0]) : owns(resource.data);
      allow create: if owns(incoming()) && id.split('_')[0] == request.auth.uid
        && hasExactly(['boardId', 'userId', 'readUpTo']) && isNotInFuture(incoming().readUpTo);
      allow update: if owns(resource.data)
        && changesOnly(['readUpTo']) && isNotInFuture(incoming().readUpTo);
    }

    match /announcements/{id} {
      allow read: if canSee(resource.data);
    }
