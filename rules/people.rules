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
