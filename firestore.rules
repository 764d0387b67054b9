rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // --- Shared checks. Whatever no rule below allows is refused.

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

    // --- Boards and people

    match /boards/{boardId} {
      allow get: if onBoard(boardId);
    }

    match /memberships/{id} {
      allow read: if isSelf(resource.data.userId) || isAdmin(resource.data.boardId);
    }

    match /committees/{id} {
      allow read: if onBoard(resource.data.boardId);
    }

    match /directory/{id} {
      allow read: if onBoard(resource.data.boardId);
    }

    match /invitations/{id} {
      allow read: if isAdmin(resource.data.boardId);
    }

    // --- A person's own account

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

    // --- Meetings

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

    // --- Travel

    function isDayOrNull(value) {
      return value == null
        || (value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])'));
    }

    function isInstantOrNull(value) {
      return value == null || value is int;
    }

    function areInOrder(first, second) {
      return first == null || second == null || first <= second;
    }

    function isTravelPlan(plan) {
      return hasExactly(['boardId', 'meetingId', 'userId', 'notNeeded', 'arriveAt', 'departAt',
          'mode', 'carrier', 'bookingRef', 'hotelName', 'checkIn', 'checkOut', 'notes'])
        && plan.notNeeded is bool
        && isInstantOrNull(plan.arriveAt) && isInstantOrNull(plan.departAt)
        && areInOrder(plan.arriveAt, plan.departAt)
        && plan.mode in ['air', 'rail', 'car', 'other']
        && isTextOrNull(plan.carrier, 120) && isTextOrNull(plan.bookingRef, 120)
        && isTextOrNull(plan.hotelName, 200) && isTextOrNull(plan.notes, 5000)
        && isDayOrNull(plan.checkIn) && isDayOrNull(plan.checkOut)
        && areInOrder(plan.checkIn, plan.checkOut);
    }

    match /meetings/{meetingId}/travelPlans/{userId} {
      function meeting() {
        return recordAt('meetings', meetingId);
      }

      function isTraveller() {
        return canSee(meeting()) && request.auth.uid == userId;
      }

      allow read: if isAdmin(meeting().boardId);
      allow get, delete: if isTraveller();
      allow create, update: if isTraveller()
        && userId in meeting().attendeeIds
        && incoming().userId == userId
        && incoming().meetingId == meetingId
        && incoming().boardId == meeting().boardId
        && isTravelPlan(incoming());
    }

    // --- Action items

    function ownsActionItem() {
      return onBoard(resource.data.boardId)
        && resource.data.ownerUserId == request.auth.uid;
    }

    match /actionItems/{id} {
      allow read: if isAdmin(resource.data.boardId) || ownsActionItem();

      // Only an administrator cancels an item or restores a cancelled one.
      allow update: if ownsActionItem()
        && changesOnly(['status', 'completedAt'])
        && resource.data.status != 'cancelled'
        && (incoming().status == 'done'
          ? isNotInFuture(incoming().completedAt)
            && incoming().completedAt >= request.time.toMillis() - 60 * 60 * 1000
          : incoming().status in ['open', 'in_progress'] && incoming().completedAt == null);
    }

    // --- Documents

    match /folders/{id} {
      allow read: if onBoard(resource.data.boardId);
    }

    match /documents/{id} {
      allow read: if canSee(resource.data);
    }

    function canOpenVersion(version) {
      let paper = recordAt('documents', version.documentId);
      return isAdmin(paper.boardId) || (canOpen(paper) && version.withdrawn == false);
    }

    match /versions/{id} {
      allow read: if canOpenVersion(resource.data);
    }

    match /versions/{versionId}/textExtract/{id} {
      allow read: if canOpenVersion(recordAt('versions', versionId));
    }

    // The file host accepts a file from whoever can read its upload.
    match /uploads/{id} {
      allow get: if isSelf(resource.data.userId)
        && request.time.toMillis() < resource.data.expiresAt
        && (resource.data.boardId == null || isAdmin(resource.data.boardId));
    }

    // --- Notes and reading

    function versionWrittenTo() {
      return recordAt('versions', incoming().versionId);
    }

    function isOwnLatestEditOfVersion() {
      return owns(incoming()) && isLatestEdit()
        && versionWrittenTo().boardId == incoming().boardId
        && versionWrittenTo().documentId == incoming().documentId;
    }

    function isPageOfVersion(page) {
      return page is int && page >= 1 && page <= versionWrittenTo().pageCount;
    }

    // Rules have no loops, so the list is judged as text. A string such as '1' would be among that text's pieces.
function areWholeNumbers(values) {
  let pieces = values.join(',').split(',');
  return values.join(',').matches('[1-9][0-9]{0,3}(,[1-9][0-9]{0,3})*')
    && pieces.size() == values.size()
    && !values.toSet().hasAny(pieces.toSet());
}

function arePagesOfVersion(pages) {
  return pages is list && pages.size() <= versionWrittenTo().pageCount
    && (pages.size() == 0 || areWholeNumbers(pages));
}

    match /annotations/{id} {
      function isAnnotation() {
        return isOwnLatestEditOfVersion()
          && hasExactly(['boardId', 'documentId', 'versionId', 'userId', 'page', 'kind', 'geometry',
            'color', 'text', 'quote', 'shared', 'deleted', 'originId', 'updatedAt'])
          && isPageOfVersion(incoming().page)
          && incoming().kind in ['highlight', 'note', 'ink']
          && incoming().color in ['yellow', 'green', 'blue', 'red', 'black']
          && isText(incoming().geometry, 100000)
          && isTextOrNull(incoming().text, 5000)
          && isTextOrNull(incoming().quote, 2000)
          && isTextOrNull(incoming().originId, 200)
          && incoming().shared is bool
          && incoming().deleted is bool;
      }

      allow read: if owns(resource.data);
      allow read: if resource.data.shared == true
        && canOpenVersion(recordAt('versions', resource.data.versionId));
      allow create: if isAnnotation() && canOpenVersion(versionWrittenTo());
      // A shared note can be taken back even after its author has lost the paper.
      allow update: if isAnnotation()
        && changesOnly(['page', 'kind', 'geometry', 'color', 'text', 'quote', 'shared', 'deleted', 'updatedAt'])
        && (!incoming().shared || canOpenVersion(versionWrittenTo()));
    }

    match /viewEvents/{id} {
      function isViewEvent() {
        return isOwnLatestEditOfVersion() && canOpenVersion(versionWrittenTo())
          && hasExactly(['boardId', 'documentId', 'versionId', 'userId', 'openedAt', 'pagesViewed',
            'secondsSpent', 'updatedAt'])
          && isNotInFuture(incoming().openedAt)
          && arePagesOfVersion(incoming().pagesViewed)
          && incoming().secondsSpent is int && incoming().secondsSpent >= 0;
      }

      allow read: if owns(resource.data) || isAdmin(resource.data.boardId);
      allow create: if isViewEvent();
      allow update: if isViewEvent() && changesOnly(['openedAt', 'pagesViewed', 'secondsSpent', 'updatedAt']);
    }

    match /readMarks/{id} {
      // Only its owner may learn that a mark is missing, which means "not opened".
      allow get: if resource == null && isSelf(request.auth.uid)
        && id.matches('.+_' + request.auth.uid);
      allow read: if owns(resource.data);
      allow create, update: if isOwnLatestEditOfVersion() && canOpenVersion(versionWrittenTo())
        && id == incoming().documentId + '_' + request.auth.uid
        && hasExactly(['boardId', 'documentId', 'userId', 'version', 'versionId', 'page',
          'pagesViewed', 'updatedAt'])
        && incoming().version == versionWrittenTo().version
        && isPageOfVersion(incoming().page)
        && arePagesOfVersion(incoming().pagesViewed);
    }

    // --- Discussion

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

    // --- Decisions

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

    // --- Minutes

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

    // --- Surveys

    match /surveys/{id} {
      allow read: if canSee(resource.data);
    }

    // Not even administrators: they may know how many have answered, but not who.
    match /surveyCompletions/{id} {
      allow read: if owns(resource.data);
    }

    // --- The stored format

    match /meta/format {
      allow get: if request.auth != null;
    }
  }
}
