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
