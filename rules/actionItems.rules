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
