<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. The same paths as data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="assets" />
</full-backup-content>
