    match /meta/format {
      allow get: if request.auth != null;
    }
