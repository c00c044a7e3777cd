<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier, where one rule covers both the cloud and a transfer to a new phone. -->
<full-backup-content>
  <exclude domain="file" path="photos" />
</full-backup-content>
