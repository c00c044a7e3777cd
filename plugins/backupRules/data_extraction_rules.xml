<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. With no rule of its own, a transfer to a new phone takes everything. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="photos" />
  </cloud-backup>
</data-extraction-rules>
