<resources>
    <string name="app_name">Cabin Atlas</string>
</resources>
