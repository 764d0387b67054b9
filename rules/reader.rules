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
