    function recordAt(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function signInCounts(limit) {
      return request.auth.token.auth_time >= limit.signInsValidFrom
        || request.auth.token.auth_time == limit.keptSignIn;
    }

    function isSelf(userId) {
      return request.auth != null && request.auth.uid == userId
        && (!exists(/databases/$(database)/documents/accounts/$(userId))
          || signInCounts(recordAt('accounts', userId)));
    }

    function membership(boardId) {
      return recordAt('memberships', boardId + '_' + request.auth.uid);
    }

    // The claim outlives a removal by up to an hour; the membership does not.
    function onBoard(boardId) {
      return request.auth != null
        && boardId in request.auth.token.get('boards', [])
        && membership(boardId).status == 'active'
        && signInCounts(membership(boardId));
    }

    function isAdmin(boardId) {
      return onBoard(boardId) && membership(boardId).role == 'admin';
    }

    function owns(record) {
      return onBoard(record.boardId) && record.userId == request.auth.uid;
    }

    function canSee(record) {
      return onBoard(record.boardId)
        && (membership(record.boardId).role == 'admin'
          || record.audience.hasAny(membership(record.boardId).grants));
    }

    function isNotRecused(record) {
      return membership(record.boardId).role == 'admin'
        || !(request.auth.uid in record.recusedUserIds);
    }

    function canOpen(record) {
      return canSee(record) && isNotRecused(record);
    }

    function incoming() {
      return request.resource.data;
    }

    function hasExactly(fields) {
      return incoming().keys().hasAll(fields) && incoming().keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, max) {
      return value is string && value.size() <= max;
    }

    function isTextOrNull(value, max) {
      return value == null || isText(value, max);
    }

    // Up to five minutes ahead, for the error in a device's measured offset.
    function isNotInFuture(instant) {
      return instant is int && instant <= request.time.toMillis() + 5 * 60 * 1000;
    }

    function isLatestEdit() {
      return isNotInFuture(incoming().updatedAt)
        && (resource == null || incoming().updatedAt > resource.data.updatedAt);
    }
