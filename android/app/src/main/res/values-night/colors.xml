<?xml version="1.0" encoding="utf-8"?>
<!-- The dark tokens of src/config/theme.ts. -->
<resources>
    <color name="brand">#004480</color>
    <color name="accent">#6BBAFF</color>
</resources>
