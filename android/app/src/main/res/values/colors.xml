<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#1B4D3A</color>
    <color name="sos">#A9151B</color>
</resources>
