<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
  <title>Lastleaf</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/preview.css" />
  <!-- The optional body tags are omitted: Expo inserts the release entry before the closing one. -->
  <div id="root"></div>
  <script src="/dev/browser.bundle?platform=web"></script>
</html>
