<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Map packs exceed the backup quota. The shared preferences hold the
  PIN hash, encrypted with a keystore key that no other device has.
-->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="packs" />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="file" path="packs" />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
