<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Records (the AsyncStorage database) and their files form one backup. Over
  the 25 MB cloud quota the system skips the whole backup, so it never restores only one of them.
-->
<data-extraction-rules>
    <cloud-backup disableIfNoEncryptionCapabilities="true">
        <include domain="database" path="." />
        <include domain="file" path="assets" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="assets" />
    </device-transfer>
</data-extraction-rules>
