<?xml version="1.0" encoding="utf-8"?>
<!-- The light tokens of src/config/theme.ts. -->
<resources>
    <color name="brand">#00539B</color>
    <color name="accent">#00539B</color>
    <color name="launcher_background">#00539B</color>
</resources>
