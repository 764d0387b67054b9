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
