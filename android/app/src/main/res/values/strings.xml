<resources>
    <string name="app_name">Cordata</string>
</resources>
