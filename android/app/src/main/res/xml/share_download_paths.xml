<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's resource of this name: the share sheet may read only exported files. -->
<paths>
    <files-path name="exports" path="exports/" />
</paths>
