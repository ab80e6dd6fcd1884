<resources>
    <string name="app_name">কুশল</string>
</resources>
